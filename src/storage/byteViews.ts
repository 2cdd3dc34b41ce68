// The file formats are little-endian, as is every CPU that React Native supports, so typed arrays map onto them directly.

interface TypedArrayConstructor<TypedArray> {
    new (buffer: ArrayBufferLike, byteOffset: number, length: number): TypedArray;
    BYTES_PER_ELEMENT: number;
}

export function getByteView(values: ArrayBufferView): Uint8Array {
    return new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
}

/** Ignores an incomplete last element. Copies `bytes` only if they are not aligned to the element size. */
export function getTypedView<TypedArray>(bytes: Uint8Array, ArrayType: TypedArrayConstructor<TypedArray>): TypedArray {
    const elementBytes = ArrayType.BYTES_PER_ELEMENT;
    const alignedBytes = bytes.byteOffset % elementBytes === 0 ? bytes : new Uint8Array(bytes);
    return new ArrayType(alignedBytes.buffer, alignedBytes.byteOffset, Math.floor(bytes.length / elementBytes));
}
