const SIX_MINUTES_MS = 6 * 60 * 1000;
const ANY_API_ROUTE = '^(?!GET /events)';
const POLICY_FLAGS = [
  'require2fa',
  'biometricAllowed',
  'reauthOnApproval',
  'batchApprovalAllowed',
];

const leaveAndReturn = ({appState, clock}, durationMs) => {
  appState.setState('background');
  clock.advance(durationMs);
  appState.setState('active');
};

/** The panel's content: `{title: [{label, isPressed?, run}]}`. An empty section is hidden. */
export const listSections = ({
  platform,
  status,
  biometricType,
  callServer,
  relaunch,
}) => {
  const {biometrics, networkStatus} = platform;
  const languageTag = platform.locale.getLanguageTag();

  // The app reads settings again when it returns to the foreground.
  const updateSettings = async settings => {
    await callServer('updateSettings', settings);
    leaveAndReturn(platform, 0);
  };
  const createFlagButtons = (group, keys) =>
    keys.map(key => ({
      label: key,
      isPressed: status[group][key],
      run: () => updateSettings({[group]: {[key]: !status[group][key]}}),
    }));
  const createFaultButton = (label, fault) => ({
    label,
    run: () => callServer('addFault', {route: ANY_API_ROUTE, ...fault}),
  });

  return {
    'Biometric prompt': biometrics.isPromptOpen()
      ? ['success', 'cancelled', 'failed'].map(outcome => ({
          label: outcome,
          run: () => biometrics.answerPrompt(outcome),
        }))
      : [],
    'Last two-factor code': status.twoFactorCode
      ? [
          {
            label: status.twoFactorCode,
            run: () => navigator.clipboard.writeText(status.twoFactorCode),
          },
        ]
      : [],
    Phone: [
      {
        label: 'Airplane mode',
        isPressed: !networkStatus.isConnected(),
        run: () => networkStatus.setConnected(!networkStatus.isConnected()),
      },
      {
        label: 'Korean',
        isPressed: languageTag.startsWith('ko'),
        run: () => {
          sessionStorage.setItem(
            'languageTag',
            languageTag.startsWith('ko') ? 'en-US' : 'ko-KR',
          );
          leaveAndReturn(platform, 0);
        },
      },
      {
        label: 'Fingerprint sensor',
        isPressed: Boolean(biometricType),
        run: () => {
          biometrics.setType(biometricType ? '' : 'fingerprint');
          leaveAndReturn(platform, 0);
        },
      },
      {label: 'Enroll another finger', run: biometrics.enrollAnother},
      {
        label: 'Away for 6 minutes',
        run: () => leaveAndReturn(platform, SIX_MINUTES_MS),
      },
      {label: 'Relaunch', run: relaunch},
      {
        label: 'Reinstall',
        run: () => {
          sessionStorage.clear();
          relaunch();
        },
      },
    ],
    Events: [
      {
        label: 'New document for jiwoo.kim',
        run: () => callServer('submitDocument', {}),
      },
      {
        label: 'New mail for jiwoo.kim',
        run: () => callServer('deliverMail', {}),
      },
      {
        label: 'Edit the UPS amount',
        run: () =>
          callServer('editDocument', 'ups', {
            fieldValues: {amount: String(Date.now() % 10000000)},
          }),
      },
      {
        label: 'Test push message',
        run: () => platform.fakePushChannel.emitMessage('approval', 'ups'),
      },
      {
        label: 'Open dojang://approval/ups',
        run: () => platform.linking.receiveUrl('dojang://approval/ups'),
      },
    ],
    'HANUL policy': createFlagButtons('policy', POLICY_FLAGS),
    'HANUL modules': createFlagButtons('modules', Object.keys(status.modules)),
    'Next request': [
      createFaultButton('Fails', {status: 500}),
      createFaultButton('Times out', {delayMs: 35000}),
      createFaultButton('Loses its response', {
        route: '^POST',
        dropResponse: true,
      }),
      createFaultButton('Conflicts (409)', {
        route: '^POST /approvals/',
        status: 409,
        code: 'already_processed',
      }),
    ],
    Server: [
      {
        label: '1 s latency',
        isPressed: status.latencyMs > 0,
        run: () => callServer('setLatency', status.latencyMs > 0 ? 0 : 1000),
      },
      {
        label: 'Expire access tokens',
        run: () => callServer('expireAccessTokens'),
      },
      {label: 'Revoke sessions', run: () => callServer('revokeSessions')},
      {label: 'Reset', run: () => callServer('reset')},
    ],
    'Served key (A and B are pinned)': ['A', 'B', 'C', 'selfSigned'].map(
      name => ({
        label: name,
        isPressed: status.servedKeyName === name,
        run: () => callServer('serveKey', name),
      }),
    ),
  };
};
