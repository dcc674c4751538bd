/** Background work that follows the stores, so that an edit, an import and a pull act alike. */
export interface Task {
  /** Subscribes and does the work that launch needs. Returns a function that stops the task. */
  start(): () => void;
}
