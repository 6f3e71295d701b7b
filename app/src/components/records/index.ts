export * from './Acknowledgement';
export * from './CardFact';
export * from './CardFooter';
export * from './OrderReference';
export * from './OrderRow';
export * from './PriorityPill';
export * from './RecordBones';
export * from './StatusPill';
