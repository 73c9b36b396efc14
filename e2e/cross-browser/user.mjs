import { pauseBeforeNextTap } from '../support/app.mjs';

const PATIENCE_MS = 30_000;

const ROLES = {
  button: 'button:enabled',
  radio: '[role=radio]',
  textbox: 'input, textarea',
  heading: 'h1, h2, h3',
  text: 'div[dir]',
};

/** In the page: the first match that is showing, within the open dialog if there is one. */
function firstNamed(selector, name, whole) {
  const plain = (text) => text.replace(/\s+/g, ' ').trim();
  const within = document.querySelector('[role=dialog]') ?? document;
  const labelOf = (it) => plain(it.getAttribute('aria-label') ?? it.innerText);
  const matches = [...within.querySelectorAll(selector)].filter(
    (it) =>
      it.offsetParent &&
      getComputedStyle(it).visibility === 'visible' &&
      (whole ? labelOf(it) === plain(name) : labelOf(it).includes(plain(name))),
  );
  // A step's card also names its checks, further on.
  return matches.find((it) => labelOf(it).startsWith(plain(name))) ?? matches[0];
}

/** What a person can do in a WebDriver session. A name matches in part, unless it is `whole`. */
export function userOf(driver) {
  async function see(role, name, { whole = false } = {}) {
    const look = () => driver.executeScript(firstNamed, ROLES[role], name, whole);
    try {
      return await driver.wait(look, PATIENCE_MS);
    } catch (cause) {
      const screen = await driver.executeScript(() => document.body.innerText);
      throw new Error(`There is no ${role} "${name}". The screen says:\n${screen}`, { cause });
    }
  }
  return {
    see,
    async tap(...what) {
      const control = await see(...what);
      await driver.executeScript((it) => it.scrollIntoView({ block: 'center' }), control);
      await driver.executeScript(pauseBeforeNextTap);
      await control.click();
    },
    type: async (label, text) => (await see('textbox', label)).sendKeys(text),
  };
}
