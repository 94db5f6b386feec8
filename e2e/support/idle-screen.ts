import type { Page } from "@playwright/test";

const IDLE_FRAME_COUNT = 6;

/** Resolves once nothing has rendered, animated or scrolled for a few frames. */
export async function waitForIdleScreen(page: Page): Promise<void> {
  await page.evaluate(async (idleFrameCount) => {
    let frameCount = 0;
    const resetFrameCount = () => (frameCount = 0);
    const observer = new MutationObserver(resetFrameCount);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    document.addEventListener("scroll", resetFrameCount, { capture: true });

    // A spinner never ends, so only a finite CSS animation counts.
    const isTransition = ({ playState, effect }: Animation) =>
      playState === "running" && effect?.getTiming().iterations !== Infinity;
    while (frameCount++ < idleFrameCount) {
      await new Promise(requestAnimationFrame);
      if (document.getAnimations().some(isTransition)) resetFrameCount();
    }

    observer.disconnect();
    document.removeEventListener("scroll", resetFrameCount, { capture: true });
  }, IDLE_FRAME_COUNT);
}
