//! Reads dates out of the source's free-text notes, which never name a year.

use chrono::{Datelike, Month, NaiveDate};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct MonthDay {
    month: u32,
    day: u32,
}

impl From<NaiveDate> for MonthDay {
    fn from(date: NaiveDate) -> Self {
        Self {
            month: date.month(),
            day: date.day(),
        }
    }
}

/// Returns the date of the postponed game in a makeup's note: `Rescheduled from Jan 22`.
pub fn parse_original_date(note: &str) -> Option<MonthDay> {
    find_date_after(note, &["from"])
}

/// Returns the date of the makeup in a postponed game's note: `Rain - Makeup date Sept 22`.
pub fn parse_makeup_date(note: &str) -> Option<MonthDay> {
    find_date_after(note, &["date", "to", "for"])
}

/// Finds a date directly after one of `keywords`, or after one further word such as a weekday.
fn find_date_after(note: &str, keywords: &[&str]) -> Option<MonthDay> {
    let note = note.to_lowercase();
    let words: Vec<_> = note
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    let parse_date_at = |index: usize| parse_month_day(words.get(index)?, words.get(index + 1)?);
    (0..words.len())
        .filter(|index| keywords.contains(&words[*index]))
        .find_map(|index| parse_date_at(index + 1).or_else(|| parse_date_at(index + 2)))
}

fn parse_month_day(month: &str, day: &str) -> Option<MonthDay> {
    let month = match month.parse::<u8>() {
        Ok(number) => Month::try_from(number).ok()?,
        Err(_) if month == "sept" => Month::September,
        Err(_) => month.parse().ok()?,
    };
    let day = day.trim_end_matches(char::is_alphabetic).parse().ok()?;
    Some(MonthDay {
        month: month.number_from_month(),
        day,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_each_spelling_of_the_original_date() {
        for note in [
            "Doubleheader - Game 1 - Makeup from Sep 22",
            "Rescheduled from Sep. 22",
            "Makeup from Sept 22",
            "MAKEUP FROM SEPT. 22",
            "Make-up from September 22nd, 2026",
            "Rescheduled from Tuesday, Sept. 22",
            "Makeup from 9/22 - Game 2",
        ] {
            let expected = MonthDay { month: 9, day: 22 };
            assert_eq!(parse_original_date(note), Some(expected), "{note}");
        }
    }

    #[test]
    fn finds_no_original_date_in_other_notes() {
        for note in [
            "Rain - Makeup date Sept 22",
            "Moved from Miami",
            "Flex Game: 1/2",
            "from",
        ] {
            assert_eq!(parse_original_date(note), None, "{note}");
        }
    }

    #[test]
    fn parses_the_makeup_date() {
        let expected = MonthDay { month: 7, day: 19 };
        assert_eq!(
            parse_makeup_date("Inclement Weather - Makeup date July 19"),
            Some(expected)
        );
    }
}
