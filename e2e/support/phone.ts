import { expect, type Locator, type Page } from "@playwright/test";

import type { BarcodeFormat } from "@/domain/barcode/barcode-format";
import type { NetworkType } from "@/services/network";

import { ConsoleMonitor } from "./console-monitor";
import { waitForIdleScreen } from "./idle-screen";

/** One installation of the app: its touch screen, camera and network. */
export class Phone {
  readonly page: Page;
  readonly console: ConsoleMonitor;

  constructor(page: Page) {
    this.page = page;
    this.console = new ConsoleMonitor(page);
  }

  /** Starts or restarts the app. Only what it has stored survives. */
  async startApp(): Promise<void> {
    // A pending history change of the router would abort the page load.
    await waitForIdleScreen(this.page);
    await this.page.goto("/");
    await expect(this.page.getByRole("heading").first()).toBeVisible();
  }

  getButton(name: string | RegExp): Locator {
    return this.restrictToActiveScreen(this.page.getByRole("button", { name, exact: true }));
  }

  /** Returns the first pressable row whose accessible name contains `text`. */
  getRow(text: string | RegExp): Locator {
    return this.restrictToActiveScreen(this.page.getByRole("button", { name: text })).first();
  }

  getText(text: string | RegExp): Locator {
    return this.restrictToActiveScreen(this.page.getByText(text)).first();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).tap();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).tap();
  }

  async fillField(label: string, value: string): Promise<void> {
    await this.restrictToActiveScreen(this.page.getByLabel(label, { exact: true })).fill(value);
  }

  /** Scrolls until a virtualized list renders `target`, then brings it into view. */
  async scrollTo(target: Locator): Promise<void> {
    await this.page.mouse.move(180, 320);
    await waitForIdleScreen(this.page);
    while ((await target.count()) === 0) {
      await this.page.mouse.wheel(0, 300);
      await waitForIdleScreen(this.page);
    }
    await target.scrollIntoViewIfNeeded();
  }

  /** Shows a code to the open scanner. */
  async scanCode(text: string, format: BarcodeFormat): Promise<void> {
    await expect(this.getText("inside the frame")).toBeVisible();
    await this.page.evaluate((scan) => preview.scanCode(scan.text, scan.format), { text, format });
  }

  async setNetworkType(networkType: NetworkType): Promise<void> {
    if (networkType === "none") {
      this.console.allowMessage("Failed to load resource: net::ERR_INTERNET_DISCONNECTED");
    } else {
      await this.page.evaluate((type) => preview.setNetworkType(type), networkType);
    }
    await this.page.context().setOffline(networkType === "none");
  }

  /** The other tabs and the screens lower in the stack stay mounted. */
  restrictToActiveScreen(locator: Locator): Locator {
    return locator.locator("xpath=self::*[not(ancestor::*[@inert])]").filter({ visible: true });
  }
}
