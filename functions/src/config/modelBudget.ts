import { z } from 'zod';
import budgetFile from '../../config/modelBudget.json';
import { parseConfig } from './parseConfig';

const countSchema = z.int().positive();

/** Bounds on what one reply sends to the model and receives from it. */
export const MODEL_BUDGET = parseConfig(
  'functions/config/modelBudget.json',
  z.strictObject({
    historyMessageCount: countSchema,
    /** Includes the message being answered, which is always sent whole. */
    historyCharacterCount: countSchema,
    /** Text of text files and PDFs. */
    attachmentCharacterCount: countSchema,
    /** Size of images and scanned PDFs. */
    attachmentByteCount: countSchema,
    /** The latest artifact of a conversation. One under revision is always sent whole. */
    artifactCharacterCount: countSchema,
    /** The reason of the goal attached to a conversation is always sent whole. */
    goalReasonCharacterCount: countSchema,
    textOutputTokenCount: countSchema,
    /** Includes the reasoning tokens. */
    thinkingOutputTokenCount: countSchema,
    artifactOutputTokenCount: countSchema,
  }),
  budgetFile,
);
