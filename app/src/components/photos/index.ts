export * from './AddPhotos';
export * from './Thumbnail';
