export interface BackgroundTask {
  /**
   * Asks the system to run `task` periodically while the app is not in the foreground. Call it from
   * the entry module: the system can start the JavaScript runtime without rendering a component.
   */
  register(task: () => Promise<void>): void;
}
