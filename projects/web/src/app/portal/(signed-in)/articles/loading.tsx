export { TableSkeleton as default } from "@/components/portal/page-skeletons";
