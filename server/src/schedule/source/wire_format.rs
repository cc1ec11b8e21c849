//! The fields of the source's JSON that an import reads.

use serde::Deserialize;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Reply {
    pub requested_season: Option<RequestedSeason>,
    pub events: Vec<ReplyEvent>,
}

#[derive(Deserialize)]
pub struct RequestedSeason {
    pub year: i32,
    pub r#type: Option<i32>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ReplyEvent {
    pub id: String,
    pub date: Option<String>,
    pub time_valid: Option<bool>,
    pub competitions: Option<Vec<Competition>>,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Competition {
    pub date: Option<String>,
    pub time_valid: Option<bool>,
    pub neutral_site: Option<bool>,
    pub venue: Option<Venue>,
    pub competitors: Option<Vec<Competitor>>,
    pub notes: Option<Vec<Note>>,
    pub status: Option<Status>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Venue {
    pub full_name: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Competitor {
    pub id: Option<String>,
    pub home_away: Option<String>,
    pub team: Option<CompetitorTeam>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CompetitorTeam {
    pub id: Option<String>,
    pub display_name: Option<String>,
}

#[derive(Deserialize)]
pub struct Note {
    pub headline: Option<String>,
}

#[derive(Deserialize)]
pub struct Status {
    pub r#type: Option<StatusType>,
}

#[derive(Deserialize)]
pub struct StatusType {
    pub name: Option<String>,
}

impl Competitor {
    pub fn source_id(&self) -> Option<&str> {
        let team_id = || self.team.as_ref()?.id.as_deref();
        self.id.as_deref().or_else(team_id)
    }
}
