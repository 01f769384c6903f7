export { StatusSkeleton as default } from "@/components/portal/page-skeletons";
