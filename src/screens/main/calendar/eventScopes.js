export const ALL_SCOPES = 'all';

/** `tone` colors a scope's chip, and `markColor` its marks. The server may send other scopes. */
export const SCOPES = [
  {
    scope: 'personal',
    icon: 'person-outline',
    tone: 'info',
    markColor: 'markPersonal',
  },
  {
    scope: 'department',
    icon: 'people-outline',
    tone: 'success',
    markColor: 'markDone',
  },
];

/** Gives `{label, icon, tone, markColor}` for any `scope`. */
export const describeScope = (t, scope) => {
  const appearance = SCOPES.find(entry => entry.scope === scope);
  return appearance
    ? {...appearance, label: t(`calendar.scopes.${scope}`)}
    : {
        label: t('calendar.scopes.other'),
        icon: 'calendar-outline',
        tone: 'neutral',
        markColor: 'muted',
      };
};
