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

    while (frameCount++ < idleFrameCount) await new Promise(requestAnimationFrame);

    observer.disconnect();
    document.removeEventListener("scroll", resetFrameCount, { capture: true });
  }, IDLE_FRAME_COUNT);
}
