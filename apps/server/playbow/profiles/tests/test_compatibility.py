from hypothesis import given, settings
from hypothesis import strategies as st

from playbow.profiles.compatibility import compute_compatibility

quiz_vectors = st.lists(st.integers(0, 4), min_size=5, max_size=5)
seeded = settings(derandomize=True, deadline=None)


@seeded
@given(quiz_vectors, quiz_vectors)
def test_score_is_symmetric(first, second):
    assert compute_compatibility(first, second) == compute_compatibility(second, first)


@seeded
@given(quiz_vectors, quiz_vectors)
def test_score_is_within_bounds(first, second):
    assert 0 <= compute_compatibility(first, second) <= 100


@seeded
@given(quiz_vectors, quiz_vectors)
def test_score_equals_formula(first, second):
    total_difference = sum(abs(first[index] - second[index]) for index in range(5))

    assert compute_compatibility(first, second) == 100 - 10 * total_difference / 5


@seeded
@given(quiz_vectors)
def test_score_is_hidden_without_both_results(vector):
    assert compute_compatibility(vector, None) is None
    assert compute_compatibility(None, vector) is None
