type Listener = (...details: any[]) => void;

export class EventEmitter {
  private readonly listeners = new Set<{event: string; listener: Listener}>();

  addListener(event: string, listener: Listener) {
    const entry = {event, listener};
    this.listeners.add(entry);
    return {remove: () => this.listeners.delete(entry)};
  }

  emit(event: string, ...details: unknown[]) {
    [...this.listeners]
      .filter(entry => entry.event === event)
      .forEach(({listener}) => listener(...details));
  }

  eventsListenedFor() {
    return [...this.listeners].map(({event}) => event);
  }
}

export default EventEmitter;
