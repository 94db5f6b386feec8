import type { Page } from "@playwright/test";

/** Collects a page's console warnings, console errors and uncaught errors. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedTexts: string[] = [];

  constructor(page: Page) {
    page.on("pageerror", (error) => this.messages.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (message.type() === "warning" || message.type() === "error") {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  /** Accepts the messages that contain `text`. Only for a fault that the test itself injects. */
  allowMessage(text: string): void {
    this.allowedTexts.push(text);
  }

  /** Accepts the line that the browser logs for each response with an error `status`. */
  allowResponseStatus(status: number): void {
    this.allowMessage(`Failed to load resource: the server responded with a status of ${status}`);
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      (message) => !this.allowedTexts.some((text) => message.includes(text)),
    );
  }
}
