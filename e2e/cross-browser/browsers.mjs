import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { Builder } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';

const QUIT_MS = 20_000;

/** Each setting that can give a program's path, with its name on the path and where to get it. */
const PROGRAMS = {
  FIREFOX: { names: ['firefox-esr', 'firefox'], from: "Debian's firefox-esr" },
  GECKODRIVER: { names: ['geckodriver'], from: "conda-forge's geckodriver" },
  WEBKIT_WEBDRIVER: { names: ['WebKitWebDriver'], from: "Debian's webkit2gtk-driver" },
  XVFB: { names: ['Xvfb'], from: "Debian's xvfb" },
};

const which = (name) => spawnSync('which', [name], { encoding: 'utf8' }).stdout.trim();

/** The programs' paths by setting, and a line for each that is missing. */
export function findPrograms() {
  const paths = {};
  const missing = [];
  for (const [setting, { names, from }] of Object.entries(PROGRAMS)) {
    const wanted = process.env[setting] ? [process.env[setting]] : names;
    paths[setting] = wanted.map(which).find(Boolean);
    if (!paths[setting])
      missing.push(`Cannot find ${wanted[0]}. Install ${from}, or set ${setting}.`);
  }
  return { paths, missing };
}

const NO_BACKGROUND_NETWORKING = {
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'browser.safebrowsing.malware.enabled': false,
  'browser.safebrowsing.phishing.enabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  // Whatever is left can neither look a name up nor go round the proxy.
  'network.dns.disabled': true,
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
  'network.trr.mode': 5,
};

/** A proxy on loopback that hangs up on everything, for all addresses but the app's. */
async function deadEnd(test) {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  test.after(() => server.close());
  const address = `127.0.0.1:${server.address().port}`;
  return { proxyType: 'manual', httpProxy: address, sslProxy: address, noProxy: ['127.0.0.1'] };
}

/** Starts a driver and its browser. `test` is Node's test context, whose end stops both. */
async function open(test, program, capabilities, env = {}) {
  const service = new DriverService.Builder(program)
    .setLoopback(true)
    .setEnvironment({ ...process.env, ...env })
    .build();
  let driver;
  test.after(async () => {
    // A browser that has hung may never quit.
    await Promise.race([
      Promise.allSettled([driver?.quit()]),
      delay(QUIT_MS, null, { ref: false }),
    ]);
    await service.kill();
  });
  driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(await service.start())
    .withCapabilities({ ...capabilities, proxy: await deadEnd(test) })
    .build();
  return driver;
}

export const BROWSERS = {
  Firefox: (test, { FIREFOX, GECKODRIVER }) =>
    open(test, GECKODRIVER, {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        binary: FIREFOX,
        args: ['-headless'],
        prefs: NO_BACKGROUND_NETWORKING,
      },
    }),

  // WebKitGTK has no headless mode.
  async WebKit(test, { WEBKIT_WEBDRIVER, XVFB }) {
    const screen = spawn(XVFB, ['-displayfd', '1', '-nolisten', 'tcp', '-noreset'], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    try {
      const DISPLAY = `:${parseInt(await once(screen.stdout, 'data'))}`;
      return await open(test, WEBKIT_WEBDRIVER, { browserName: 'MiniBrowser' }, { DISPLAY });
    } finally {
      test.after(() => screen.kill());
    }
  },
};
