//! Decides which stored event each source game belongs to.

use std::collections::HashMap;

use super::StoredEvent;
use crate::schedule::model::{GameDetails, SourceGame};
use crate::schedule::source::is_makeup_of;

pub struct Matching<'a> {
    pub pairs: Vec<(&'a StoredEvent, &'a SourceGame)>,
    /// The events without a game.
    pub events: Vec<&'a StoredEvent>,
    /// The games without an event.
    pub games: Vec<&'a SourceGame>,
}

/// Matches by id, then by the id of a replaced row, then by note, then manual events by date.
pub fn match_games<'a>(events: &'a [StoredEvent], games: Vec<&'a SourceGame>) -> Matching<'a> {
    let mut matching = match_by_id(events, games);
    matching.match_remaining(|event, game| {
        let game_id = event.source_game_id.as_ref();
        game_id.is_some_and(|id| game.replaced_ids.contains(id))
    });
    // The source may drop the row of a postponed game, or that of its makeup.
    matching.match_remaining(|event, game| {
        event.source_game_id.is_some()
            && (is_makeup_of(&game.details, &event.details)
                || is_makeup_of(&event.details, &game.details))
    });
    matching.match_remaining(|event, game| {
        event.source_game_id.is_none()
            && event.details.eastern_date() == game.details.eastern_date()
            && has_same_opponent(&event.details, &game.details)
    });
    matching
}

fn match_by_id<'a>(events: &'a [StoredEvent], mut games: Vec<&'a SourceGame>) -> Matching<'a> {
    let mut games_by_id: HashMap<_, _> = games.iter().map(|game| (&game.id, *game)).collect();
    let (mut pairs, mut unmatched_events) = (Vec::new(), Vec::new());
    for event in events {
        match event
            .source_game_id
            .as_ref()
            .and_then(|id| games_by_id.remove(id))
        {
            Some(game) => pairs.push((event, game)),
            None => unmatched_events.push(event),
        }
    }
    games.retain(|game| games_by_id.contains_key(&game.id));
    Matching {
        pairs,
        events: unmatched_events,
        games,
    }
}

impl Matching<'_> {
    /// Pairs each remaining event with the matching game that starts closest to it.
    fn match_remaining(&mut self, is_match: impl Fn(&StoredEvent, &SourceGame) -> bool) {
        self.events.retain(|event| {
            let get_time_difference =
                |game: &SourceGame| (game.details.starts_at - event.details.starts_at).abs();
            let game_index = (0..self.games.len())
                .filter(|index| is_match(event, self.games[*index]))
                .min_by_key(|index| get_time_difference(self.games[*index]));
            if let Some(index) = game_index {
                self.pairs.push((event, self.games.remove(index)));
            }
            game_index.is_none()
        });
    }
}

/// A typed name matches when each of its words is in the source's: `red sox` in `Boston Red Sox`.
fn has_same_opponent(manual: &GameDetails, game: &GameDetails) -> bool {
    if let (Some(manual_id), Some(game_id)) = (&manual.opponent_team_id, &game.opponent_team_id) {
        return manual_id == game_id;
    }
    let (manual_words, game_words) = (split_words(&manual.opponent), split_words(&game.opponent));
    !manual_words.is_empty() && manual_words.iter().all(|word| game_words.contains(word))
}

fn split_words(name: &str) -> Vec<String> {
    name.split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_lowercase)
        .collect()
}
