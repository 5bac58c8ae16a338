export * from './AttachmentList';
export * from './PdfReader';
export * from './WorkProgress';
export * from './ZoomablePhoto';
