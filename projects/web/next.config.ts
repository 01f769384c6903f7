import type { NextConfig } from "next";

const { NODE_ENV, WEB_URL } = process.env;
const isDevelopment = NODE_ENV === "development";

// A page may load nothing from another origin. Next inlines its bootstrap scripts, and React uses
// eval in development.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  `script-src 'self' 'unsafe-inline'${isDevelopment ? " 'unsafe-eval'" : ""}`,
  "script-src-attr 'none'",
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

const SECURITY_HEADERS = [
  { key: "Content-Security-Policy", value: CONTENT_SECURITY_POLICY },
  { key: "Referrer-Policy", value: "same-origin" },
  { key: "X-Content-Type-Options", value: "nosniff" },
];

export default {
  agentRules: false,
  devIndicators: false,
  poweredByHeader: false,
  // The development server would print the arguments of each action, a password included.
  logging: { serverFunctions: false },
  // `npm run dev` serves a phone at this machine's network address.
  allowedDevOrigins: isDevelopment && WEB_URL ? [new URL(WEB_URL).hostname] : [],
  experimental: {
    agentUpgrade: false,
    globalNotFound: true,
    // MAX_IMAGE_BYTES and the multipart framing.
    serverActions: { bodySizeLimit: "16mb" },
  },
  headers: () => [{ source: "/:path*", headers: SECURITY_HEADERS }],
  redirects: () => [
    { source: "/:language(en|tr)/flights", destination: "/:language", permanent: false },
    { source: "/portal", destination: "/portal/status", permanent: false },
  ],
} satisfies NextConfig;
