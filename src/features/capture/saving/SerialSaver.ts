export interface SaverState<Item> {
  /** The items that are not saved yet, oldest first. */
  items: readonly Item[];
  /** Set when the first item could not be saved. The others then wait behind it. */
  failure: { error: unknown } | null;
}

/** Saves items one at a time, in order. A failure pauses it, and no item leaves it unsaved. */
export class SerialSaver<Item> {
  private state: SaverState<Item> = { items: [], failure: null };
  private activeRun: Promise<void> = Promise.resolve();

  constructor(
    private readonly saveItem: (item: Item) => Promise<void>,
    private readonly onChange: (state: SaverState<Item>) => void,
  ) {}

  readonly addItem = (item: Item): void => {
    this.updateState({ items: [...this.state.items, item] });
    if (this.state.items.length === 1) this.activeRun = this.saveItems();
  };

  /** Has no effect unless a save has failed. */
  readonly retrySave = (): void => {
    if (!this.state.failure) return;
    this.updateState({ failure: null });
    this.activeRun = this.saveItems();
  };

  /** After a failure, removes and returns every unsaved item. */
  readonly removeFailedItems = (): readonly Item[] => {
    const { items, failure } = this.state;
    if (!failure) return [];
    this.updateState({ items: [], failure: null });
    return items;
  };

  /** Resolves when every item is saved, or a save has failed. */
  readonly waitUntilIdle = (): Promise<void> => this.activeRun;

  private async saveItems(): Promise<void> {
    try {
      while (this.state.items[0] !== undefined) {
        await this.saveItem(this.state.items[0]);
        this.updateState({ items: this.state.items.slice(1) });
      }
    } catch (error) {
      this.updateState({ failure: { error } });
    }
  }

  private updateState(changes: Partial<SaverState<Item>>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }
}
