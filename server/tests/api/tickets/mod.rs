mod batches;
mod creation_and_deletion;
mod edits;
