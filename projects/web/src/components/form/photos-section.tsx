import { MAX_PHOTO_COUNT, type PhotoInput } from "@leylek/shared/staff";
import type { ReactElement } from "react";
import { useFieldArray, useFormState } from "react-hook-form";

import { SectionCard } from "@/components/portal/section-card";
import { Thumbnail } from "@/components/ui/media-image";

import { CheckboxField } from "./choice-fields";
import { FieldError } from "./field";
import { ImageUpload } from "./image-upload";
import { OrderButtons } from "./order-buttons";
import { TextField } from "./text-fields";

const EMPTY_CREDIT = {
  author: "",
  license: "",
  licenseUrl: null,
  sourceUrl: null,
  isIllustrative: false,
};

interface PhotoValues {
  photos: PhotoInput[];
}

export function PhotosSection(): ReactElement {
  const { fields, append, move, remove } = useFieldArray<PhotoValues>({ name: "photos" });
  const listError = useFormState<PhotoValues>().errors.photos;

  return (
    <SectionCard
      title="Photos"
      description="The first photo is the cover. The app shows each photo’s credit."
    >
      {fields.map(({ id, fileName }, index) => (
        <div
          key={id}
          role="group"
          aria-label={`Photo ${index + 1}`}
          className="flex gap-4 border-t pt-4 max-sm:flex-col"
        >
          <div className="flex items-center gap-1 sm:flex-col">
            <Thumbnail fileName={fileName} className="h-30 w-40" />
            <OrderButtons
              itemLabel={`photo ${index + 1}`}
              index={index}
              itemCount={fields.length}
              onMove={move}
              onRemove={remove}
            />
          </div>
          <div className="grid flex-1 gap-x-4 gap-y-3 sm:grid-cols-2">
            <TextField name={`photos.${index}.credit.author`} label="Photographer or owner" />
            <TextField
              name={`photos.${index}.credit.sourceUrl`}
              type="url"
              label="Source link (optional)"
            />
            <TextField name={`photos.${index}.credit.license`} label="Licence" />
            <TextField
              name={`photos.${index}.credit.licenseUrl`}
              type="url"
              label="Licence link (optional)"
            />
            <div className="col-span-full space-y-2">
              <CheckboxField
                name={`photos.${index}.credit.isIllustrative`}
                label="Illustrative photo, taken somewhere else"
              />
              <FieldError message={listError?.[index]?.fileName?.message} />
            </div>
          </div>
        </div>
      ))}
      <FieldError message={listError?.root?.message ?? listError?.message} />
      {fields.length < MAX_PHOTO_COUNT ? (
        <ImageUpload
          kind="photo"
          label="Add a photo"
          onUploaded={(fileName) => append({ fileName, credit: EMPTY_CREDIT })}
        />
      ) : (
        <p className="text-sm text-secondary">
          The limit is {MAX_PHOTO_COUNT} photos. Remove one to add another.
        </p>
      )}
    </SectionCard>
  );
}
