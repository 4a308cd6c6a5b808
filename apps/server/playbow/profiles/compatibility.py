from collections.abc import Sequence


def compute_compatibility(
    first_vector: Sequence[int] | None, second_vector: Sequence[int] | None
) -> int | None:
    """Return the percentage for two quiz vectors, or None if either dog has no result."""
    if first_vector is None or second_vector is None:
        return None
    trait_pairs = zip(first_vector, second_vector, strict=True)
    total_difference = sum(abs(first - second) for first, second in trait_pairs)
    return max(0, 100 - 10 * total_difference // 5)
