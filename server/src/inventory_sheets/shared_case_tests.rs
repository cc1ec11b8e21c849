//! Runs the cases that the app's test suite runs too.

use serde_json::{Value, from_value, json};
use uuid::Uuid;

use super::builder::build_sheet;
use super::csv_export::write_csv;
use super::model::InventorySheet;
use super::records::{EventRecord, SeasonRecord, SheetOptions};
use crate::teams::catalog::find_team;

const CASE_FILE: &str = include_str!("../../../test/inventory-sheet-cases.json");
const FIRST_SEAT_NUMBER: usize = 7;

/// Later objects override earlier ones.
fn merge_objects(objects: [&Value; 3]) -> Value {
    let entries = objects
        .into_iter()
        .flat_map(|object| object.as_object().unwrap().clone());
    Value::Object(entries.collect())
}

fn parse_event(file: &Value, event_index: usize, event: &Value) -> EventRecord {
    let id = Uuid::from_u128(event_index as u128);
    let tickets: Vec<_> = (FIRST_SEAT_NUMBER..)
        .zip(event["tickets"].as_array().unwrap())
        .map(|(seat, ticket)| {
            let identity = json!({ "eventId": id, "seat": seat.to_string() });
            merge_objects([&file["ticketDefaults"], &identity, ticket])
        })
        .collect();
    let identity = json!({ "id": id, "tickets": tickets });
    from_value(merge_objects([&file["eventDefaults"], event, &identity])).unwrap()
}

fn build_case_sheet(file: &Value, case: &Value) -> InventorySheet {
    let events = case["events"].as_array().unwrap().iter().enumerate();
    let season = SeasonRecord {
        team: find_team("NBA-2").unwrap().clone(),
        year: 2026,
        section: from_value(file["section"].clone()).unwrap(),
        row: from_value(file["row"].clone()).unwrap(),
        package_cost_cents: from_value(case["packageCostCents"].clone()).unwrap(),
        // Reversed, because the database returns events in no particular order.
        events: events
            .rev()
            .map(|(index, event)| parse_event(file, index, event))
            .collect(),
    };
    let options = SheetOptions {
        columns: from_value(case["columns"].clone()).unwrap(),
        row_filter: from_value(case["rowFilter"].clone()).unwrap(),
        time_zone: file["timeZone"].as_str().unwrap().parse().unwrap(),
        public_message: None,
    };
    build_sheet(&season, options, from_value(file["now"].clone()).unwrap())
}

#[test]
fn shared_cases_give_the_expected_rows_totals_and_csv() {
    let file: Value = serde_json::from_str(CASE_FILE).unwrap();
    for case in file["cases"].as_array().unwrap() {
        let (name, expected) = (&case["name"], &case["expected"]);
        let csv_lines: Vec<String> = from_value(expected["csvLines"].clone()).unwrap();

        let sheet = build_case_sheet(&file, case);

        let rows: Vec<_> = sheet.events.iter().flat_map(|event| &event.rows).collect();
        assert_eq!(json!(rows), expected["rows"], "{name}");
        assert_eq!(json!(sheet.totals), expected["totals"], "{name}");
        assert_eq!(
            sheet.is_profit_estimated, expected["isProfitEstimated"],
            "{name}"
        );
        assert_eq!(
            String::from_utf8(write_csv(&sheet).unwrap()).unwrap(),
            format!("\u{feff}{}\r\n", csv_lines.join("\r\n")),
            "{name}"
        );
    }
}
