@import "tailwindcss" source("..");
@import "@fontsource-variable/inter";

@theme {
  --font-sans: "Inter Variable", system-ui, sans-serif;

  --color-*: initial;
  --color-white: #ffffff;
  --color-background: #ffffff;
  --color-surface: #ffffff;
  --color-surface-variant: #f5f5f5;
  --color-border: #e5e5e5;
  --color-control-border: #c9c9ce;
  --color-primary: #1a1a1a;
  --color-secondary: #666666;
  --color-accent: #d0261b;
  --color-success: #166534;
  --color-warning: #92400e;
  --color-danger: #b91c1c;
  --color-info: #1d4ed8;
  --color-accent-tint: rgb(255 101 91 / 14%);
  --color-success-tint: rgb(34 197 94 / 13%);
  --color-warning-tint: rgb(245 158 11 / 16%);
  --color-danger-tint: rgb(239 68 68 / 12%);
  --color-info-tint: rgb(59 130 246 / 13%);
  --color-brand-start: #d92d20;
  --color-brand-end: #d6145f;
  --color-gate: #ffd23f;
  --color-on-gate: #1a1a1a;
  --color-terminal-hall: #e4e4e9;
  --color-terminal-building: #d7d7de;

  --text-display: 2.375rem;
  --text-display--line-height: 1.1;
  --text-display--font-weight: 900;
  --text-display--letter-spacing: -0.03em;
  --text-title: 1.75rem;
  --text-title--line-height: 1.2;
  --text-title--font-weight: 900;
  --text-title--letter-spacing: -0.02em;
  --text-heading: 1.125rem;
  --text-heading--line-height: 1.3;
  --text-heading--font-weight: 800;
  --text-heading--letter-spacing: -0.015em;
  --text-body: 0.9375rem;
  --text-body--line-height: 1.5;
  --text-detail: 0.8125rem;
  --text-detail--line-height: 1.4;
}

@layer base {
  :root {
    color-scheme: light dark;
    /* Keeps a focused field clear of the sticky save bar. */
    scroll-padding-block: 4rem 11rem;

    @variant dark {
      --color-background: #0a0a0f;
      --color-surface: #141419;
      --color-surface-variant: #1f1f26;
      --color-border: #27272e;
      --color-control-border: #45454f;
      --color-primary: #f2f2f2;
      --color-secondary: #a1a1aa;
      --color-accent: #ff655b;
      --color-success: #4ade80;
      --color-warning: #fbbf24;
      --color-danger: #f87171;
      --color-info: #60a5fa;
      --color-accent-tint: rgb(255 101 91 / 18%);
      --color-terminal-hall: #2c2c36;
      --color-terminal-building: #3a3a47;
    }
  }

  * {
    @apply border-border outline-offset-2 outline-info;
  }

  :focus-visible {
    @apply outline-2;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  .lucide {
    @apply shrink-0;
  }
}

@layer components {
  .card {
    @apply rounded-2xl border bg-surface;
  }

  .caption,
  td[data-header]::before {
    @apply text-[0.6875rem] font-bold tracking-wider text-secondary uppercase;
  }

  td[data-header]:not(:first-child)::before {
    @apply mb-0.5 block;

    @media (width < 40rem) {
      content: attr(data-header);
    }
  }

  .control {
    @apply min-h-11 w-full min-w-0 rounded-xl border border-control-border bg-surface px-3 py-2 text-ellipsis -outline-offset-1 placeholder:text-secondary aria-invalid:border-danger aria-invalid:outline-danger;
  }

  .brand-gradient {
    @apply bg-linear-to-r from-brand-start to-brand-end text-white;
  }
}
