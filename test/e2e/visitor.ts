/** Someone using the dev entry in a phone-sized page. */
export async function createVisitor(browser, { width, height, colorScheme }) {
  const page = await browser.newPage({
    viewport: { width, height },
    colorScheme,
    locale: 'en-US',
    timezoneId: 'UTC',
  });
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  await page.clock.install({ time: '2027-01-07T12:30:00Z' });

  const byRole = (role, name) => page.getByRole(role, { name, exact: true });
  const press = (name, role = 'button') => byRole(role, name).click();
  const type = (label, text) => byRole('textbox', label).fill(text);

  const notOnAHiddenTab = page.locator(':not([aria-hidden=true] *)');

  async function inPanel(act) {
    await press('Simulator');
    await act();
    await press('Simulator');
  }

  return {
    page,
    errors,
    byRole,
    press,
    type,
    inPanel,
    openTab: (name) => press(name, 'tab'),
    flip: (name) => inPanel(() => press(name, 'switch')),
    see: (text, options) =>
      page
        .getByText(text)
        .and(notOnAHiddenTab)
        .filter({ visible: true })
        .first()
        .waitFor(options),
    seeFigure: (label) => byRole('group', label).waitFor(),

    sendChews: (count, strength) =>
      inPanel(async () => {
        await type('Count', `${count}`);
        await type('At strength', `${strength}`);
        await press('Send');
      }),

    setBattery: (percent) =>
      inPanel(async () => {
        await type('Battery %', `${percent}`);
        await press('Set battery');
      }),

    async doubleTap(name) {
      await byRole('button', name).hover();
      // The page's timers wait, so that a slow machine still taps fast.
      await page.clock.pauseAt((await page.evaluate('Date.now()')) + 5000);
      for (let tap = 0; tap < 2; tap += 1) {
        await page.mouse.down();
        await page.mouse.up();
        await page.waitForTimeout(200);
      }
      await page.clock.resume();
    },

    async letPass(seconds) {
      for (let step = 0; step < seconds * 2; step += 1) {
        await page.clock.fastForward(500);
      }
    },

    async photograph(name) {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(700);
      await page.screenshot({
        path: `screenshots/${width}-${colorScheme}/${name}.png`,
      });
    },
  };
}
