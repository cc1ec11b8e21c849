//! The field groups of a ticket.

use chrono::{DateTime, Utc};

use super::model::{
    FaceValueGroup, PayoutGroup, RecipientDetailsGroup, StatusDetailsGroup, Ticket, TicketStatus,
};
use crate::sync::merge::GroupEdit;
use crate::sync::model::{EditOutcome, FieldGroup};

impl GroupEdit<Ticket> for FaceValueGroup {
    const GROUP: FieldGroup = FieldGroup::FaceValue;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(ticket: &mut Ticket) -> &mut DateTime<Utc> {
        &mut ticket.face_value_updated_at
    }

    fn write_values(&self, ticket: &mut Ticket) {
        ticket.face_value_cents = self.face_value_cents;
    }
}

impl GroupEdit<Ticket> for StatusDetailsGroup {
    const GROUP: FieldGroup = FieldGroup::StatusDetails;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(ticket: &mut Ticket) -> &mut DateTime<Utc> {
        &mut ticket.status_details_updated_at
    }

    fn write_values(&self, ticket: &mut Ticket) {
        ticket.status = self.status;
        ticket.list_price_cents = self.list_price_cents;
        ticket.sold_price_cents = self.sold_price_cents;
        ticket.fees_cents = self.fees_cents;
        ticket.platform.clone_from(&self.platform);
        ticket.sale_date = self.sale_date;
        ticket.is_attendance_planned = self.is_attendance_planned;
        ticket.attended = self.attended;
        ticket.is_payout_received &= self.status == TicketStatus::Sold;
    }

    fn find_rejection(&self, ticket: &Ticket) -> Option<EditOutcome> {
        let removes_sale = ticket.status == TicketStatus::Sold && self.status != TicketStatus::Sold;
        (removes_sale && self.expected_status != TicketStatus::Sold)
            .then_some(EditOutcome::Conflict)
    }
}

impl GroupEdit<Ticket> for PayoutGroup {
    const GROUP: FieldGroup = FieldGroup::Payout;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(ticket: &mut Ticket) -> &mut DateTime<Utc> {
        &mut ticket.payout_updated_at
    }

    fn write_values(&self, ticket: &mut Ticket) {
        ticket.is_payout_received = self.is_payout_received;
    }

    fn find_rejection(&self, ticket: &Ticket) -> Option<EditOutcome> {
        (self.is_payout_received && ticket.status != TicketStatus::Sold)
            .then_some(EditOutcome::Superseded)
    }
}

impl GroupEdit<Ticket> for RecipientDetailsGroup {
    const GROUP: FieldGroup = FieldGroup::RecipientDetails;

    fn updated_at(&self) -> DateTime<Utc> {
        self.updated_at
    }

    fn stored_timestamp_mut(ticket: &mut Ticket) -> &mut DateTime<Utc> {
        &mut ticket.recipient_details_updated_at
    }

    fn write_values(&self, ticket: &mut Ticket) {
        ticket.recipient_name.clone_from(&self.recipient_name);
        ticket.buyer_note.clone_from(&self.buyer_note);
    }
}
