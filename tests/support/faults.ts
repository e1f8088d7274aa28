const REFUSALS = {
  401: { error: 'unauthorized', message: 'You were signed out. Sign in again.' },
  403: { error: 'blocked', message: 'Your account is blocked. Contact your administrator.' },
  409: { error: 'conflict', message: 'Task changed by dispatcher', fields: [] },
  413: { error: 'too_large', message: 'The file is too large.' },
  503: { error: 'unavailable', message: 'The server cannot do that right now. Try again shortly.' },
};

function answer(request, response, status, type, body) {
  request.resume().on('end', () => response.writeHead(status, { 'Content-Type': type }).end(body));
}

const MODES = {
  slow: ({ ms = 500 }, app, request, response) => setTimeout(() => app(request, response), ms),
  /** Waits for the test: `until` is a promise. */
  held: ({ until }, app, request, response) => until.then(() => app(request, response)),
  unreachable: (_fault, _app, request) => request.socket.destroy(),
  refusing: ({ status, body = REFUSALS[status] }, _app, request, response) =>
    answer(request, response, status, 'application/json', JSON.stringify(body)),
  /** A Wi-Fi login page or a proxy's error page. */
  portal: ({ status = 200 }, _app, request, response) =>
    answer(request, response, status, 'text/html', '<html><body>Please log in</body></html>'),
  /** The server does the work, and the device never hears. */
  replyLost(_fault, app, request, response) {
    response.write = () => true;
    response.end = () => request.socket.destroy();
    app(request, response);
  },
};

/** The switch in front of the real routes. */
export function faultSwitch() {
  let faults = [];
  const requests = [];
  return {
    /** Every request so far, as "METHOD /path". */
    requests,
    /** `fail('refusing', { status: 401, path: '/sync', times: 1 })`. Without `times`, until `heal`. */
    fail: (mode, options = {}) => void faults.push({ mode, path: '/', times: Infinity, ...options }),
    heal: () => void (faults = []),
    wrap: (app) => (request, response) => {
      const path = request.url.split('?')[0];
      requests.push(`${request.method} ${path}`);
      const fault = faults.find((each) => each.times > 0 && path.startsWith(each.path));
      if (!fault) return app(request, response);
      fault.times--;
      MODES[fault.mode](fault, app, request, response);
    },
  };
}
