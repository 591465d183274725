/** Stands in for incoming shares and for quick actions. */
export class FakeEventSource<Event> {
  /** Creates the event that launched the app. */
  createLaunchEvent: (() => Event) | null = null;
  private listener: ((event: Event) => void) | null = null;

  subscribe(listener: (event: Event) => void) {
    this.listener = listener;
    if (this.createLaunchEvent) listener(this.createLaunchEvent());
    this.createLaunchEvent = null;
    return () => {
      this.listener = null;
    };
  }

  emit(event: Event) {
    this.listener?.(event);
  }
}
