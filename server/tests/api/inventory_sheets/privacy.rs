use reqwest::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::hidden_columns::COLUMN_CHANGES;
use super::{BUYER_COLUMNS, Fixture, get_header};
use crate::support::links::{format_link_path, format_sheet_path};
use crate::support::logs::capture_logs;

#[sqlx::test]
async fn no_format_holds_an_id_or_the_private_label(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let link = fixture
        .create_link(json!({ "privateLabel": "Slow payers" }))
        .await;
    let snapshot = fixture.holder.pull_snapshot().await;
    let private_values = [
        &link["privateLabel"],
        &link["id"],
        &link["seasonId"],
        &snapshot["profile"]["id"],
        &snapshot["profile"]["email"],
        &snapshot["events"][0]["id"],
        &snapshot["tickets"][0]["id"],
    ];

    let text = fixture.get_bodies(&link).await.concat();

    for value in private_values {
        assert!(!text.contains(value.as_str().unwrap()), "{value}");
    }
}

#[sqlx::test]
async fn page_escapes_every_text_of_the_holder(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture
        .execute_sql(
            r#"UPDATE seasons SET section = '"><em>', "row" = '<em>';
               UPDATE events SET opponent = '<em>', opponent_team_id = NULL, venue = '<em>';
               UPDATE tickets SET seat = '<em>' || seat, platform = '<em>', buyer_note = '<em>'"#,
        )
        .await;

    for columns in [
        json!(BUYER_COLUMNS),
        json!(COLUMN_CHANGES.map(|(column, _)| column)),
    ] {
        let html = fixture
            .get_page(json!({ "columns": columns, "publicMessage": "Zoë <em>" }))
            .await;

        assert!(!html.contains("<em>"));
        assert!(html.contains("Zoë &#60;em&#62;"));
    }
}

#[sqlx::test]
async fn no_format_may_be_cached_indexed_or_referred_to(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let link = fixture.create_link(json!({})).await;

    let responses = fixture.viewer.get_sheet_formats(&link).await;

    for response in &responses {
        assert_eq!(get_header(response, "cache-control"), "no-store");
        assert_eq!(get_header(response, "x-robots-tag"), "noindex, nofollow");
        assert_eq!(get_header(response, "referrer-policy"), "no-referrer");
    }
}

#[sqlx::test]
async fn page_has_a_deny_by_default_content_security_policy(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let link = fixture.create_link(json!({})).await;

    let page = fixture.viewer.get(&format_sheet_path(&link)).await;

    assert!(get_header(&page, "content-security-policy").starts_with("default-src 'none'"));
}

#[sqlx::test]
async fn revoked_unknown_and_malformed_slugs_return_410_in_every_format(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let revoked_link = fixture.create_link(json!({})).await;
    fixture
        .holder
        .delete(&format_link_path(&revoked_link))
        .await;

    for link in [
        revoked_link,
        json!({ "slug": "0123456789abcdef" }),
        json!({ "slug": "a%00" }),
    ] {
        for response in fixture.viewer.get_sheet_formats(&link).await {
            response.assert_status(StatusCode::GONE);
            assert!(response.text.contains("Sheet no longer shared"));
            assert_eq!(get_header(&response, "cache-control"), "no-store");
        }
    }
}

#[sqlx::test]
async fn logs_hold_no_slug(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let link = fixture.create_link(json!({})).await;

    let logs = capture_logs(async {
        fixture.get_bodies(&link).await;
    })
    .await;

    assert!(logs.contains("/s/{slug}"));
    assert!(!logs.contains(link["slug"].as_str().unwrap()));
}
