//! The operations of the OpenAPI document, each with a valid request derived from its schemas.

use chrono::{Datelike, TimeDelta, Utc};
use homestand_server::openapi::create_openapi_document;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::account::PopulatedAccount;
use crate::support::fixtures::build_timestamp;
use crate::support::{TestClient, TestResponse};

pub struct Operation {
    pub method: Method,
    /// The path template, such as `/tickets/{id}`.
    pub path: String,
    pub is_authenticated: bool,
    definition: Value,
    document: Value,
}

/// A request whose ids all belong to one account.
#[derive(Clone, Debug)]
pub struct SampleRequest {
    pub method: Method,
    pub path: String,
    pub body: Option<Value>,
}

pub fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(create_openapi_document()).unwrap();
    let mut operations = Vec::new();
    for (path, definitions) in document["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_authenticated: definition["security"] != json!([{}]),
                definition: definition.clone(),
                document: document.clone(),
            });
        }
    }
    operations
}

pub fn list_authenticated_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| operation.is_authenticated)
}

impl Operation {
    pub fn build_request(&self, account: &PopulatedAccount) -> SampleRequest {
        let mut path = self.path.replace("{slug}", &account.slug);
        if let Some(id) = self.find_resource_id(account) {
            path = path.replace("{id}", &id.to_string());
        }
        if path == "/teams" {
            path += "?league=MLB";
        }
        let schema = self
            .definition
            .pointer("/requestBody/content/application~1json/schema");
        let body = schema.map(|schema| self.build_value("", schema, account));
        SampleRequest {
            method: self.method.clone(),
            path,
            body,
        }
    }

    pub fn find_resource_id(&self, account: &PopulatedAccount) -> Option<Uuid> {
        match self.path.split('/').nth(1)? {
            "seasons" => Some(account.fixture.season_id),
            "events" => Some(account.fixture.event_id),
            "tickets" => Some(account.fixture.ticket_ids[0]),
            "links" => Some(account.link_id),
            _ => None,
        }
    }

    /// Fills every property of `schema`, optional ones included.
    fn build_value(&self, name: &str, schema: &Value, account: &PopulatedAccount) -> Value {
        let build = |schema| self.build_value(name, schema, account);
        if let Some(value) = self.find_constrained_value(name, account) {
            value
        } else if let Some(reference) = schema["$ref"].as_str() {
            build(self.document.pointer(&reference[1..]).unwrap())
        } else if let Some(variants) = schema["oneOf"].as_array() {
            build(
                variants
                    .iter()
                    .find(|variant| variant["type"] != "null")
                    .unwrap(),
            )
        } else if let Some(properties) = schema["properties"].as_object() {
            let build_property = |(name, schema): (&String, _)| {
                (name.clone(), self.build_value(name, schema, account))
            };
            properties.iter().map(build_property).collect()
        } else if let Some(item_schema) = schema.get("items") {
            json!([build(item_schema)])
        } else {
            build_scalar(schema)
        }
    }

    /// Returns the value of a property that has a rule beyond its schema.
    fn find_constrained_value(&self, name: &str, account: &PopulatedAccount) -> Option<Value> {
        Some(match name {
            "id" => json!(self.find_resource_id(account)),
            "seasonId" => json!(account.fixture.season_id),
            "eventId" => json!(account.fixture.event_id),
            "ticketId" => json!(account.fixture.ticket_ids[0]),
            "expectedSoldTicketIds" => json!(account.fixture.ticket_ids),
            "teamId" | "opponentTeamId" => json!("MLB-10"),
            "year" => json!(Utc::now().year()),
            "status" => json!("sold"),
            "purchaseType" => json!("separate"),
            "columns" => json!(["date", "opponent"]),
            "timeZone" => json!("America/New_York"),
            "email" => json!("holder@example.com"),
            "updatedAt" => json!(build_timestamp(59)),
            _ => return None,
        })
    }
}

fn build_scalar(schema: &Value) -> Value {
    // A nullable type is an array such as `["string", "null"]`.
    let type_name = schema["type"].as_str().or(schema["type"][0].as_str());
    match (type_name, schema["format"].as_str()) {
        _ if schema["enum"].is_array() => schema["enum"][0].clone(),
        (Some("string"), Some("date-time")) => json!(Utc::now() + TimeDelta::days(1)),
        (Some("string"), Some("date")) => json!("2025-04-30"),
        (Some("string"), None) => json!("sample text"),
        (Some("integer"), _) => json!(1),
        (Some("boolean"), _) => json!(false),
        _ => panic!("no sample value for the schema {schema}"),
    }
}

impl SampleRequest {
    pub fn build_without_body(&self, client: &TestClient) -> RequestBuilder {
        client.build_request(self.method.clone(), &self.path)
    }

    pub async fn send(&self, client: &TestClient) -> TestResponse {
        let request = self.build_without_body(client);
        TestResponse::receive(match &self.body {
            Some(body) => request.json(body),
            None => request,
        })
        .await
    }

    /// Returns one copy of the request for each value within its body that `is_target` accepts,
    /// with that value replaced.
    pub fn replace_each_value(
        &self,
        is_target: fn(&Value) -> bool,
        replacement: &Value,
    ) -> Vec<Self> {
        let Some(body) = &self.body else {
            return Vec::new();
        };
        list_json_pointers(body)
            .iter()
            .filter(|pointer| is_target(body.pointer(pointer).unwrap()))
            .map(|pointer| {
                let mut body = body.clone();
                *body.pointer_mut(pointer).unwrap() = replacement.clone();
                Self {
                    body: Some(body),
                    ..self.clone()
                }
            })
            .collect()
    }
}

fn list_json_pointers(value: &Value) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields
            .iter()
            .map(|(key, child)| (key.clone(), child))
            .collect(),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .map(|(index, item)| (index.to_string(), item))
            .collect(),
        _ => Vec::new(),
    };
    let mut pointers = vec![String::new()];
    for (key, child) in children {
        pointers.extend(
            list_json_pointers(child)
                .iter()
                .map(|suffix| format!("/{key}{suffix}")),
        );
    }
    pointers
}
