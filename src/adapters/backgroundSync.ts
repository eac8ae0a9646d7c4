export interface BackgroundSync {
  /**
   * Asks the system to run `task` periodically, every 15 minutes at best. Call it at module scope of
   * the entry point: a background launch mounts no React component.
   */
  registerTask(task: () => Promise<void>): Promise<void>;
}
