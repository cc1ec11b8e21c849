//! The public page's fonts, compiled into the binary so that a viewer needs no third party.

use axum::extract::Path;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};

pub async fn get_font(Path(file_name): Path<String>) -> Response {
    let bytes: &'static [u8] = match file_name.as_str() {
        "inter-regular.woff2" => include_bytes!("../../assets/inter-regular.woff2"),
        "inter-semibold.woff2" => include_bytes!("../../assets/inter-semibold.woff2"),
        "heading.woff2" => include_bytes!("../../assets/heading.woff2"),
        _ => return StatusCode::NOT_FOUND.into_response(),
    };
    let headers = [
        (header::CONTENT_TYPE, "font/woff2"),
        (header::CACHE_CONTROL, "public, max-age=604800"),
    ];
    (headers, bytes).into_response()
}
