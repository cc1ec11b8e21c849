//! Team catalog types.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A supported league.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "league", rename_all = "UPPERCASE")]
pub enum League {
    Ncaab,
    Ncaaf,
    Nfl,
    Nba,
    Mlb,
    Nhl,
}

impl League {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Ncaab => "NCAAB",
            Self::Ncaaf => "NCAAF",
            Self::Nfl => "NFL",
            Self::Nba => "NBA",
            Self::Mlb => "MLB",
            Self::Nhl => "NHL",
        }
    }
}

/// A team of the catalog.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Team {
    /// League and source id, such as `MLB-10`.
    pub id: String,
    pub league: League,
    pub source_id: String,
    pub name: String,
    pub short_name: String,
    pub abbreviation: String,
    /// Six hexadecimal digits without a leading `#`.
    #[schema(required)]
    pub color: Option<String>,
    #[schema(required)]
    pub logo_url: Option<String>,
}
