export { PageNotFound as default } from "@/components/public/page-not-found";
