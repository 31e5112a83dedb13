// Writes the pages that are generated from the code.
import './openapi.ts';
import './workflows.ts';
