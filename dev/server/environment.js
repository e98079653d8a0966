/** Server variables for development and tests. These secrets are public: never deploy them. */
export const DEV_ENVIRONMENT = {
  TOKEN_SECRET: "development-token-secret-never-deploy",
  ENCRYPTION_KEYS: Buffer.alloc(32, "development").toString("base64"),
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "DoodhBahi <codes@dairy.example>",
};
