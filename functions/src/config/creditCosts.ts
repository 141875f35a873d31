import { creditCostsSchema } from '@keel/core';
import costsFile from '../../config/costs.json';
import { parseConfig } from './parseConfig';

export const CREDIT_COSTS = parseConfig(
  'functions/config/costs.json',
  creditCostsSchema,
  costsFile,
);
