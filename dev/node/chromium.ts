import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export class ChromiumNotFoundError extends Error {}

/** Returns the executable that CHROMIUM_PATH names or, when it is unset, the first one on PATH. */
function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const commands = configuredPath ? [configuredPath] : COMMAND_NAMES;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new ChromiumNotFoundError(
    `Chromium was not found (tried ${commands.join(', ')}). ` +
      'Install it, or set CHROMIUM_PATH to its executable.',
  );
}

/** Makes Playwright use the installed Chromium instead of a build that it downloads. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromiumPath() };
}
