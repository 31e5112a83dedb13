import { buildReferenceData } from '../build/steps.ts';

export default buildReferenceData;
