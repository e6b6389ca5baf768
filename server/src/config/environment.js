import path from 'node:path';
import { number, object, string, ValidationError } from 'yup';
import { OperatorError } from '../errors.js';

const createIntegerSchema = () =>
  number().typeError('${path} must be a number, received ${originalValue}').integer();

const storageSchema = object({
  DATA_DIRECTORY: string().default('data'),
});

const serverSchema = storageSchema.shape({
  HOST: string(),
  PORT: createIntegerSchema().min(0).max(65535).default(3000),
  TOKEN_SIGNING_SECRET: string().required().min(32),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema().min(1).default(3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema().min(0).default(0),
  PRICE_REVIEW_DELAY_SECONDS: createIntegerSchema().min(0).default(300),
  RETENTION_DAYS: createIntegerSchema().min(1).default(90),
  SMTP_URL: string().matches(/^smtps?:\/\//, '${path} must start with smtp:// or smtps://'),
  MAIL_FROM: string().when('SMTP_URL', ([smtpUrl], schema) =>
    smtpUrl ? schema.required('${path} is required when SMTP_URL is set') : schema,
  ),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function validateEnvironment(schema, environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  try {
    return schema.validateSync(Object.fromEntries(definedEntries), { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new OperatorError(`Invalid configuration: ${error.errors.join('; ')}`);
    }
    throw error;
  }
}

/** The subset of the configuration that the command line needs. */
export function loadStorageConfig(environment) {
  const values = validateEnvironment(storageSchema, environment);
  return { dataDirectory: path.resolve(values.DATA_DIRECTORY) };
}

export function loadServerConfig(environment) {
  const values = validateEnvironment(serverSchema, environment);
  return {
    dataDirectory: path.resolve(values.DATA_DIRECTORY),
    host: values.HOST,
    port: values.PORT,
    tokenSigningSecret: values.TOKEN_SIGNING_SECRET,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    priceReviewDelaySeconds: values.PRICE_REVIEW_DELAY_SECONDS,
    retentionDays: values.RETENTION_DAYS,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    logLevel: values.LOG_LEVEL,
  };
}
