@reference "../../app/globals.css";

/* Follows the app's article page, so that the editor shows what a traveller sees. */
.rich-text {
  @apply min-h-full p-4 outline-none;

  > * + * {
    @apply mt-3;
  }
  h2 {
    @apply text-heading not-first:mt-5;
  }
  h3 {
    @apply font-extrabold not-first:mt-4;
  }
  a {
    @apply font-medium text-accent underline;
  }
  ul {
    @apply list-disc space-y-1 pl-5;
  }
  ol {
    @apply list-decimal space-y-1 pl-5;
  }
  blockquote {
    @apply rounded-xl bg-surface-variant px-4 py-3;
  }
  table {
    @apply w-full table-fixed text-sm;
  }
  th,
  td {
    @apply border px-2.5 py-1.5 text-left align-top;
  }
  th {
    @apply bg-surface-variant;
  }
  .selectedCell {
    @apply bg-info-tint;
  }
  .ProseMirror-gapcursor::after {
    @apply border-primary;
  }
}
