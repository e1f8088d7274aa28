import { AxiosError } from 'axios';

const FAULTS = { requestLost: 2, requestLate: 1, replyLost: 3, portal: 1, proxy: 1, unavailable: 1 };
const PORTAL = '<html><body>Please log in</body></html>';
const UNAVAILABLE = JSON.stringify({ error: 'unavailable', message: 'Try again shortly.' });

async function wireForm({ method, url, params, headers, data }) {
  const query = params ? `?${new URLSearchParams(params)}` : '';
  const request = { method: method.toUpperCase(), path: url + query, headers: headers.toJSON(), body: data };
  if (!(data instanceof FormData)) return request;
  const form = new Response(data);
  request.headers['Content-Type'] = form.headers.get('content-type');
  return { ...request, body: Buffer.from(await form.arrayBuffer()) };
}

/**
 * Holds every request, reply and message between tabs until the run picks it,
 * so that they overtake one another, and always in the same way for a seed.
 */
export function network(office, random, observe) {
  let pending = [];
  const lost = () => new AxiosError('Network Error');

  function exchange(config, resolve, reject) {
    const answer = (status, data) => {
      const response = { status, data, headers: {}, config };
      if (status === 200) resolve(response);
      else reject(new AxiosError('Refused', '', config, null, response));
    };
    const cut = () => reject(lost());
    async function serve() {
      const { status, body } = await observe(config, async () => office.request(await wireForm(config)));
      pending.push({ cut, run: () => answer(status, body.toString()) });
    }
    async function run() {
      const fault = random.chance(net.faultRate) && random.weighted(FAULTS);
      net.trace(`${config.method} ${config.url.split('?')[0]} ${fault || ''}`);
      if (fault === 'portal') return answer(random.pick([200, 401, 403, 404]), PORTAL);
      if (fault === 'proxy') return answer(random.pick([500, 502, 504]), 'Bad gateway');
      if (fault === 'unavailable') return answer(503, UNAVAILABLE);
      if (fault) cut();
      // The device has given up on a late request, which may arrive after its resend.
      if (fault === 'requestLate') pending.push({ cut, run: serve, late: true });
      else if (fault !== 'requestLost') await serve();
    }
    pending.push({ cut, run });
  }

  const net = {
    faultRate: 0,
    trace: () => {},
    adapter: (isOnline) => (config) =>
      new Promise((resolve, reject) => (isOnline() ? exchange(config, resolve, reject) : reject(lost()))),
    post: (deliver) => void pending.push({ run: deliver }),
    /** Moves one thing along. Resolves with whether there was any. */
    async step() {
      if (pending.length === 0) return false;
      const index = random.below(pending.length);
      if (!pending[index].late || random.chance(0.2)) await pending.splice(index, 1)[0].run();
      return true;
    },
    cutAll() {
      for (const { cut } of pending) cut?.();
      pending = pending.filter(({ cut }) => !cut);
    },
  };
  return net;
}
