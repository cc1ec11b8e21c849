function getSales(tickets) {
  return new Map(
    tickets
      .filter(({ status }) => status === 'sold')
      .map(({ id, soldPriceCents }) => [id, `${id} at ${soldPriceCents}`]),
  );
}

/** Follows each sale, identified by its ticket and its unique price, on the clients and the server. */
export class SaleLedger {
  /** Stored sales that a client removed without ever showing a stored sale of that ticket. */
  unseenRemovedSales = [];

  private readonly acknowledgedSales = [];
  private readonly dismissedSales = [];
  private readonly everStoredSales = new Set();
  private storedSales = new Map();

  /** Records what a successful user action changed on the screen of `client`. */
  recordAction(client, ticketsBefore) {
    const salesBefore = getSales(ticketsBefore);
    const salesAfter = getSales(client.tickets);
    for (const [ticketId, sale] of salesAfter) {
      if (salesBefore.get(ticketId) !== sale) this.acknowledgedSales.push({ client, sale });
    }
    for (const [ticketId, sale] of salesBefore) {
      if (salesAfter.get(ticketId) !== sale) this.dismissedSales.push({ client, ticketId, sale });
    }
  }

  /** Records the server's rows after a write of `client`. Deleting a season removes any sale. */
  recordWrite(client, { seasons, tickets }) {
    const storedSales = getSales(tickets);
    for (const [ticketId, sale] of this.storedSales) {
      if (storedSales.has(ticketId) || seasons.length === 0) continue;
      const wasSeen = this.dismissedSales.some(
        (dismissed) =>
          dismissed.client === client &&
          dismissed.ticketId === ticketId &&
          this.everStoredSales.has(dismissed.sale),
      );
      if (!wasSeen) this.unseenRemovedSales.push(sale);
    }
    for (const sale of storedSales.values()) this.everStoredSales.add(sale);
    this.storedSales = storedSales;
  }

  /** Returns the sales that were never stored, reported as rejected, or changed by their author. */
  listLostSales() {
    return this.acknowledgedSales
      .filter(({ client, sale }) => {
        const isReported = client.state.rejectedEdits.some(
          ({ operation }) =>
            `${operation.id} at ${operation.groups?.statusDetails?.soldPriceCents}` === sale,
        );
        const isDismissed = this.dismissedSales.some(
          (dismissed) => dismissed.client === client && dismissed.sale === sale,
        );
        return !this.everStoredSales.has(sale) && !isReported && !isDismissed;
      })
      .map(({ sale }) => sale);
  }
}
