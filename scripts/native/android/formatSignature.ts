/** Java and JNI types whose Kotlin name differs. */
const KOTLIN_TYPES: Record<string, string> = {
  void: 'Unit',
  boolean: 'Boolean',
  double: 'Double',
  jdouble: 'Double',
  jfloat: 'Float',
  jfloatArray: 'FloatArray',
  jint: 'Int',
  jlong: 'Long',
};

/**
 * Formats a Kotlin, Java or JNI declaration as `name(Type, Type): Type` with Kotlin's type names.
 * `parameterList` holds comma-separated `name: Type` or `Type name` entries.
 */
export function formatSignature(name = '', parameterList = '', returnType = 'Unit'): string {
  const parameterTypes = [...parameterList.matchAll(/\w+: ([\w?]+)|(\w+) \w+/g)].map(
    ([, kotlinType, javaType = '']) => kotlinType ?? toKotlinType(javaType),
  );
  return `${name}(${parameterTypes.join(', ')}): ${toKotlinType(returnType)}`;
}

function toKotlinType(type: string): string {
  return KOTLIN_TYPES[type] ?? type;
}
