@import 'tailwindcss';

/* The palettes of src/config/theme.js, which cannot be imported without React Native. */
@theme {
  --color-*: initial;
  --color-background: #f4f6fc;
  --color-surface: #ffffff;
  --color-surface-variant: #e5ecff;
  --color-on-surface: #000c29;
  --color-on-surface-variant: #525c80;
  --color-outline: #7a84a6;
  --color-outline-variant: #dde2f0;
  --color-primary: #002682;
  --color-on-primary: #ffffff;
  --color-header: #002682;
  --color-on-header: #ffffff;
  --color-on-header-variant: #d5ddfa;
  --color-accent: #4a6cff;
  --color-assistance: #f2ae14;
  --color-on-assistance: #2b1d00;
  --color-success: #146c34;
  --color-success-container: #dff5e4;
  --color-warning: #7a5200;
  --color-warning-container: #ffefd5;
  --color-error: #ba1a1a;
  --color-error-container: #ffdad6;
  --color-backdrop: rgb(0 8 30 / 55%);
}

@layer base {
  :root {
    color-scheme: light dark;

    @variant dark {
      --color-background: #0a1128;
      --color-surface: #151e3d;
      --color-surface-variant: #222e58;
      --color-on-surface: #e8ecff;
      --color-on-surface-variant: #a7b0d3;
      --color-outline: #7480ad;
      --color-outline-variant: #283460;
      --color-primary: #b3c3ff;
      --color-on-primary: #001653;
      --color-header: #001f6b;
      --color-success: #7ddc98;
      --color-success-container: #123b22;
      --color-warning: #ffcf70;
      --color-warning-container: #463100;
      --color-error: #ffb4ab;
      --color-error-container: #5c1410;
    }
  }

  body {
    @apply bg-background text-sm wrap-break-word text-on-surface tabular-nums antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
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
    @apply rounded-xl border border-outline-variant bg-surface;
  }

  .form-control {
    @apply min-h-9 w-full rounded-lg border border-outline bg-surface px-3 py-1.5 accent-primary placeholder:text-on-surface-variant aria-invalid:border-error;
  }

  .text-link {
    @apply font-medium text-primary underline underline-offset-2;
  }

  .secondary-text {
    @apply text-[13px] font-normal text-on-surface-variant;
  }

  .data-table {
    @apply w-full text-left;

    & :is(th, td) {
      @apply px-4 py-2.5;
    }

    & thead th {
      @apply text-xs font-semibold whitespace-nowrap text-on-surface-variant;
    }

    & tbody tr {
      @apply border-t border-outline-variant;
    }
  }
}
