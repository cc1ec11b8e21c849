use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use sqlx::PgPool;

use super::ImportFixture;
use super::mock_source::{REGULAR, Row};

const SEED_COUNT: u64 = 6;
const STEP_COUNT: u32 = 25;
/// Few dates and opponents, so that doubleheaders and ambiguous makeups are common.
const DAY_COUNT: i64 = 6;

fn generate_row(random: &mut StdRng, id: u32) -> Row {
    Row {
        opponent_id: random.random_range(1..=2),
        ..Row::new(id, random.random_range(0..DAY_COUNT))
    }
}

fn change_rows(random: &mut StdRng, rows: &mut Vec<Row>, new_id: u32) {
    let index = random.random_range(0..rows.len());
    let day_offset = random.random_range(0..DAY_COUNT);
    match random.random_range(0..8) {
        0 => rows.push(generate_row(random, new_id)),
        1 => rows[index].starts_at = Row::new(0, day_offset).starts_at,
        2 => rows[index].status = "STATUS_POSTPONED",
        3 => rows[index].status = "STATUS_CANCELED",
        4 => rows[index].status = "STATUS_SCHEDULED",
        5 => rows[index].note.clear(),
        _ => {
            let makeup = rows[index].postpone(new_id, day_offset);
            rows.push(makeup);
        }
    }
}

/// Each step sells a ticket, changes the source, and hides some or all of its rows for one reply.
#[sqlx::test]
async fn reimports_keep_every_ticket_and_a_repeat_changes_nothing(pool: PgPool) {
    for seed in 0..SEED_COUNT {
        let mut random = StdRng::seed_from_u64(seed);
        let mut rows: Vec<_> = (0..5).map(|id| generate_row(&mut random, id)).collect();
        let fixture = ImportFixture::spawn_with_season(pool.clone(), &rows).await;

        for step in 0..STEP_COUNT {
            let tickets = fixture.list_rows("tickets").await;
            let ticket = &tickets[random.random_range(0..tickets.len())];
            fixture
                .sell_ticket(ticket, random.random_range(0..50_000))
                .await;
            let expected_tickets = fixture.list_rows("tickets").await;
            change_rows(&mut random, &mut rows, 100 + step);
            let visible_fraction = [1.0, 1.0, 0.7, 0.0][random.random_range(0..4)];
            let mut served_rows = rows.clone();
            served_rows.retain(|_| random.random_bool(visible_fraction));
            fixture.source.set_rows(REGULAR, &served_rows);

            fixture.reimport_season().await.expect_ok();
            let snapshot = fixture.pull_rows().await;
            fixture.reimport_season().await.expect_ok();

            let tickets = snapshot["tickets"].as_array().unwrap();
            let lost_ticket = expected_tickets
                .iter()
                .find(|ticket| !tickets.contains(ticket));
            assert_eq!(lost_ticket, None, "seed {seed}, step {step}");
            assert_eq!(
                fixture.pull_rows().await,
                snapshot,
                "seed {seed}, step {step}"
            );
        }
    }
}
