//! The OpenAPI document.

use utoipa::OpenApi;

use crate::{events, inventory_sheets, profile, reminders, seasons, sync, tickets};

#[derive(OpenApi)]
#[openapi(
    info(title = "Homestand API"),
    components(schemas(
        events::model::EventEdit,
        inventory_sheets::model::InventorySheet,
        profile::model::ProfileEdit,
        reminders::model::ScheduledReminder,
        seasons::model::NewSeason,
        seasons::model::SeasonEdit,
        sync::model::DeleteRequest,
        sync::model::EditResult,
        sync::model::SyncResponse,
        tickets::model::TicketEdit,
    ))
)]
pub struct ApiDocument;
