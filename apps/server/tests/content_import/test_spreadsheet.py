import pytest

from damson.content_import import spreadsheet
from damson.content_import.errors import ImportRejectedError

EXPECTED_ROWS = [{"product_ref": "007", "title": "Crème fraîche"}, {"product_ref": "8", "title": "Tea"}]
CLEAN_TEXT = "product_ref,title\n007,Crème fraîche\n8,Tea\n"


@pytest.fixture
def read_content(tmp_path):
    def read(content):
        path = tmp_path / "sheet.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return spreadsheet.read_sheet(path, ["product_ref", "title"], ["product_ref", "title", "stores"])

    return read


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_TEXT, id="clean"),
        pytest.param(CLEAN_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param("\ufeff" + CLEAN_TEXT, id="byte-order mark"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN_TEXT.replace("product_ref,title", "Product Ref, TITLE"), id="header case"),
        pytest.param(CLEAN_TEXT.replace("\n", "\n\n,\n"), id="blank rows"),
        pytest.param("Offers, week 3; draft\n\n" + CLEAN_TEXT, id="title row"),
        pytest.param(CLEAN_TEXT.replace("\n", ",,\n"), id="trailing delimiters"),
        pytest.param(CLEAN_TEXT.replace("Tea", "\u00a0Tea "), id="padding"),
        pytest.param(CLEAN_TEXT.replace("è", "e\u0300"), id="decomposed accent"),
    ],
)
def test_reads_the_same_rows_however_the_file_was_saved(read_content, content):
    assert list(read_content(content).rows.values()) == EXPECTED_ROWS


def test_numbers_rows_as_a_spreadsheet_does(read_content):
    sheet = read_content('Week 3\nproduct_ref,title\n1,"Two\nlines"\n\n2,Tea\n')

    assert list(sheet.rows) == [3, 5]


def test_reports_an_unrelated_column_as_ignored(read_content):
    assert read_content("product_ref,title,Notes\n1,Tea,check price\n").ignored_columns == ["notes"]


def test_reports_a_row_with_an_unquoted_delimiter(read_content):
    [problem] = read_content("product_ref,title\n1,Tea, green\n").problems

    assert str(problem).startswith("row 2: has more cells")


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (CLEAN_TEXT.encode("cp1252"), r"not UTF-8 \(invalid byte on line 2\)"),
        (CLEAN_TEXT.encode("utf-16"), "not UTF-8"),
        ("product_ref,title\n".encode("utf-16-le"), "not UTF-8"),
        ("", "no header"),
        ("1,Tea\n", "no header"),
        ("product_ref\n1\n", "column title: is missing"),
        ("product_ref,title,Title\n", "column title: appears more than once"),
        ("product_ref,title,store\n", "column store: is unknown; did you mean stores"),
        ('product_ref,title\n1,"Tea\n2,Milk\n', "row 2: is not valid CSV"),
    ],
)
def test_names_the_cause_of_an_unreadable_file(read_content, content, expected_message):
    with pytest.raises(ImportRejectedError, match=expected_message):
        read_content(content)


def test_rejects_a_file_over_the_byte_limit(read_content):
    with pytest.raises(ImportRejectedError, match="larger than 50,000,000 bytes"):
        read_content(b"a" * (spreadsheet.MAX_FILE_BYTES + 1))


def test_rejects_a_file_over_the_row_limit(read_content):
    with pytest.raises(ImportRejectedError, match="more than 200,000 rows"):
        read_content("product_ref,title\n" + "1,Tea\n" * (spreadsheet.MAX_ROW_COUNT + 1))
