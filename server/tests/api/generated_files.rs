//! Run `npm run generate:api` when one of these tests fails.

use std::fs;
use std::process::Command;

use homestand_server::openapi::create_openapi_document;

#[test]
fn openapi_json_is_current() {
    let expected = create_openapi_document().to_pretty_json().unwrap();

    let committed = fs::read_to_string("openapi.json").unwrap();

    assert!(
        committed.trim_end() == expected,
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[test]
fn typescript_schema_is_current() {
    let output = Command::new("../node_modules/.bin/openapi-typescript")
        .args([
            "openapi.json",
            "--check",
            "--output",
            "../src/lib/api/schema.d.ts",
        ])
        .output()
        .expect("openapi-typescript must be installed; run `npm ci`");

    assert!(
        output.status.success(),
        "schema.d.ts is stale; run `npm run generate:api`"
    );
}
