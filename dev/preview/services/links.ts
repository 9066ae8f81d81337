import type { Links } from '../../../src/services/links';

function showTarget(target: string): Promise<void> {
  window.alert(`A phone would open ${target}`);
  return Promise.resolve();
}

export const links: Links = { openUrl: showTarget, openMap: showTarget };
