/** Runs in the page. The parts of Stripe.js that react-stripe-js and the card form call. */
function installStripeStub() {
  const doNothing = () => {};
  const cardElement = {
    mount(container) {
      const frame = container.ownerDocument.createElement('iframe');
      frame.src = 'https://js.stripe.com/card-frame';
      frame.title = 'Card';
      container.append(frame);
    },
    on: doNothing,
    off: doNothing,
    update: doNothing,
    destroy: doNothing,
  };
  globalThis.Stripe = () => ({
    elements: () => ({ create: () => cardElement, getElement: () => cardElement }),
    createToken: doNothing,
    createPaymentMethod: doNothing,
    confirmCardPayment: doNothing,
    confirmCardSetup: async (clientSecret) => ({
      setupIntent: { payment_method: await globalThis.enterCard(clientSecret) },
    }),
  });
  // The loader requests /<version>/stripe.js, and warns if the script reports another version.
  globalThis.Stripe.version = globalThis.document.currentScript.src.split('/').at(-2);
}

/**
 * Answers requests for Stripe.js and its frame inside the browser, with no network access. Chromium
 * applies the content policy before interception, so a policy that blocks Stripe still fails.
 */
export async function stubStripeJs(page, stripe, cardNumber) {
  await page.exposeFunction('enterCard', (secret) => stripe.enterCard(secret, cardNumber));
  await page.route('https://js.stripe.com/**', (route) =>
    route.request().resourceType() === 'script'
      ? route.fulfill({ contentType: 'text/javascript', body: `(${installStripeStub})()` })
      : route.fulfill({ contentType: 'text/html', body: '<input aria-label="Card number">' }),
  );
}
