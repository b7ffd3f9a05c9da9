-- Up Migration

CALL index_object_directory('review_files');
