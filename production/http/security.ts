import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings/settings.ts';

const stripeScripts = ['https://js.stripe.com', 'https://*.js.stripe.com'];

function buildContentPolicy(settings: Settings): Record<string, string[]> {
  const styles = Object.values(settings.map.styles);
  const map = new Set([...styles.map((url) => new URL(url).origin), ...settings.map.extraOrigins]);
  const withStripe = (sources: string[]): string[] => (settings.stripe ? sources : []);
  // Older Safari does not count a socket to our own host as 'self'.
  const socket = settings.server.publicUrl.replace('https:', 'wss:');

  return {
    'default-src': ["'self'"],
    'script-src': ["'self'", ...withStripe(stripeScripts)],
    'frame-src': ["'self'", ...withStripe([...stripeScripts, 'https://hooks.stripe.com'])],
    'connect-src': [
      "'self'",
      socket,
      'blob:',
      'data:',
      ...map,
      ...withStripe(['https://api.stripe.com']),
    ],
    'img-src': ["'self'", 'blob:', 'data:', ...map],
    // React Native for Web writes its style sheets into the page.
    'style-src': ["'self'", "'unsafe-inline'"],
    'worker-src': ["'self'"],
    'form-action': ["'self'"],
    'base-uri': ["'none'"],
    'object-src': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
}

export async function secureResponses(http: FastifyInstance, settings: Settings): Promise<void> {
  await http.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: buildContentPolicy(settings) },
    // Tile hosts may check the origin, but must never learn a path such as a share link's.
    referrerPolicy: { policy: 'strict-origin' },
    frameguard: { action: 'deny' },
  });

  // Fastify reads X-Forwarded-Proto only from a trusted proxy. Health checks bypass the proxy.
  http.addHook('onRequest', (request, reply, done) => {
    if (request.protocol === 'https' || request.routeOptions.url === '/health') return done();
    void reply.code(403).send({
      code: 'https_required',
      message: `Use ${settings.server.publicUrl}. A proxy must be in TRUSTED_PROXIES and send X-Forwarded-Proto`,
    });
  });
}
