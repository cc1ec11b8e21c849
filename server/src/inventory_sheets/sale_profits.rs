//! Profit per sold ticket. The app has the same cost rules in `src/domain/ticket-costs.ts`.

use std::collections::HashMap;

use uuid::Uuid;

use super::records::{EventRecord, SeasonRecord, TicketRecord};
use crate::events::model::PurchaseType;

#[derive(Clone, Copy)]
pub struct SaleProfit {
    pub cents: i64,
    /// Whether the cost is a fallback, because no face value or purchase cost was entered.
    pub is_estimated: bool,
}

/// Keyed by event id and the ticket's index in `EventRecord::tickets`.
pub type SaleProfits = HashMap<(Uuid, usize), SaleProfit>;

/// Splits `total_cents` into `part_count` parts; earlier parts take the remainder.
fn get_split_part_cents(total_cents: i32, part_count: usize, index: usize) -> i64 {
    let (total_cents, part_count) = (i64::from(total_cents), part_count as i64);
    total_cents / part_count + i64::from((index as i64) < total_cents % part_count)
}

/// Returns `None` for a ticket that is not sold.
fn calculate_profit(
    ticket: &TicketRecord,
    entered_cost_cents: Option<i64>,
    fallback_cost_cents: i64,
) -> Option<SaleProfit> {
    let net_proceeds_cents = i64::from(ticket.sold_price_cents? - ticket.fees_cents);
    Some(SaleProfit {
        cents: net_proceeds_cents - entered_cost_cents.unwrap_or(fallback_cost_cents),
        is_estimated: entered_cost_cents.is_none(),
    })
}

/// Lists the tickets that share the package cost, in the order that assigns remainder cents.
fn list_allocated_tickets(mut events: Vec<&EventRecord>) -> Vec<(usize, &TicketRecord)> {
    events.sort_by_key(|event| (event.starts_at, event.id));
    events
        .into_iter()
        .flat_map(|event| {
            let tickets = event.tickets.iter().enumerate();
            tickets.filter(|(_, ticket)| !event.cancelled || ticket.is_sold())
        })
        .collect()
}

pub fn calculate_sale_profits(season: &SeasonRecord) -> SaleProfits {
    let (package_events, separate_events): (Vec<_>, Vec<_>) = season
        .events
        .iter()
        .partition(|event| event.purchase_type == PurchaseType::Package);
    let mut profits = SaleProfits::new();

    let allocated_tickets = list_allocated_tickets(package_events);
    for (index, &(seat_index, ticket)) in allocated_tickets.iter().enumerate() {
        let allocated_cents =
            get_split_part_cents(season.package_cost_cents, allocated_tickets.len(), index);
        let face_value_cents = ticket.face_value_cents.map(i64::from);
        if let Some(profit) = calculate_profit(ticket, face_value_cents, allocated_cents) {
            profits.insert((ticket.event_id, seat_index), profit);
        }
    }

    // A sale makes a `NotPurchased` event count as `Separate`.
    for event in separate_events {
        for (seat_index, ticket) in event.tickets.iter().enumerate() {
            let entered_cost_cents = event
                .purchase_cost_cents
                .map(|cents| get_split_part_cents(cents, event.tickets.len(), seat_index))
                .or(ticket.face_value_cents.map(i64::from));
            if let Some(profit) = calculate_profit(ticket, entered_cost_cents, 0) {
                profits.insert((event.id, seat_index), profit);
            }
        }
    }
    profits
}
