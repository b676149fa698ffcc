const {setTimeout: sleep} = require('node:timers/promises');

const FAULT_MESSAGES = {
  ko: '모의 서버가 오류를 내도록 설정되었습니다.',
  en: 'The mock server was told to fail.',
};

const takeFault = (faults, request) => {
  const route = `${request.method} ${request.path}`;
  const fault = faults.find(
    candidate => candidate.count > 0 && new RegExp(candidate.route).test(route),
  );
  if (fault) {
    fault.count -= 1;
  }
  return fault ?? {};
};

/** Applies the latency and the first matching fault. `addFault` in controls.js lists the options. */
const createFaultInjector = state => async (request, response, next) => {
  const fault = takeFault(state.faults, request);
  const delayMs = state.latencyMs + (fault.delayMs ?? 0);
  if (delayMs > 0) {
    await sleep(delayMs, undefined, {ref: false});
  }
  await fault.holdRequestUntil;
  if (fault.disconnect) {
    request.socket.destroy();
    return;
  }
  if (fault.status) {
    response
      .status(fault.status)
      .set(fault.headers ?? {})
      .send(
        fault.body ?? {
          code: fault.code ?? 'internal_error',
          message: FAULT_MESSAGES[request.language],
        },
      );
    return;
  }
  const endResponse = response.end.bind(response);
  if (fault.dropResponse) {
    response.end = () => request.socket.destroy();
  } else if (fault.holdResponseUntil) {
    response.end = (...chunks) =>
      fault.holdResponseUntil.then(() => endResponse(...chunks));
  }
  if (fault.rewriteBody) {
    const sendJson = response.json.bind(response);
    response.json = body => sendJson(fault.rewriteBody(body));
  }
  next();
};

module.exports = {createFaultInjector};
