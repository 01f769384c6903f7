export { FormSkeleton as default } from "@/components/portal/page-skeletons";
