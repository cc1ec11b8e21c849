//! Team colors as backgrounds of white text.

use crate::teams::model::Team;

/// The light `primary` token.
const DEFAULT_RGB: u32 = 0x16304f;
const MIN_CONTRAST_RATIO: f64 = 4.5;
const DARKENING_FACTOR: f64 = 0.95;

/// The WCAG contrast ratio between white and a color.
fn calculate_contrast_ratio(channels: [u8; 3]) -> f64 {
    let [red, green, blue] = channels.map(|channel| match f64::from(channel) / 255.0 {
        value @ ..=0.04045 => value / 12.92,
        value => ((value + 0.055) / 1.055).powf(2.4),
    });
    1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)
}

fn darken_for_white_text(rgb: u32) -> String {
    let [_, mut channels @ ..] = rgb.to_be_bytes();
    while calculate_contrast_ratio(channels) < MIN_CONTRAST_RATIO {
        channels = channels.map(|channel| (f64::from(channel) * DARKENING_FACTOR) as u8);
    }
    let [red, green, blue] = channels;
    format!("{red:02x}{green:02x}{blue:02x}")
}

/// Returns six hexadecimal digits without a leading `#`.
pub fn get_background_color(team: Option<&Team>) -> String {
    let rgb = team.and_then(|team| u32::from_str_radix(team.color.as_deref()?, 16).ok());
    darken_for_white_text(rgb.unwrap_or(DEFAULT_RGB))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_dark_color_is_unchanged() {
        assert_eq!(darken_for_white_text(0x008348), "008348");
    }

    #[test]
    fn a_light_color_is_darkened_until_white_text_is_readable() {
        let rgb = u32::from_str_radix(&darken_for_white_text(0xfdb927), 16).unwrap();
        let [_, channels @ ..] = rgb.to_be_bytes();

        assert!((4.5..5.5).contains(&calculate_contrast_ratio(channels)));
    }
}
